import { Editor, type ChainedCommands } from '@tiptap/core';
import StarterKit from '@tiptap/starter-kit';
import { FORMATS, type EditorOptions, type Format, type RichTextHandle } from './editorOptions';

const BUTTONS: Record<Format, [face: string, toggle: (chain: ChainedCommands) => ChainedCommands]> =
  {
    bold: ['B', chain => chain.toggleBold()],
    italic: ['I', chain => chain.toggleItalic()],
    heading: ['H', chain => chain.toggleHeading({ level: 2 })],
    bulletList: ['•', chain => chain.toggleBulletList()],
    orderedList: ['1.', chain => chain.toggleOrderedList()],
    blockquote: ['“', chain => chain.toggleBlockquote()],
  };

/** Exactly what `cleanHtml` keeps, so that nothing typed is dropped on saving. */
const extensions = [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    underline: false,
    trailingNode: false,
  }),
];

/** The one editor: in the desktop's page, and in the phones' WebView. */
export function mountEditor(
  holder: HTMLElement,
  { html, label, formatLabels }: EditorOptions,
  onChange: (html: string) => void,
): RichTextHandle & { destroy: () => void } {
  const [toolbar, element] = [document.createElement('div'), document.createElement('div')];
  toolbar.role = 'toolbar';
  holder.replaceChildren(toolbar, element);
  const editor = new Editor({
    element,
    extensions,
    content: html,
    parseOptions: { preserveWhitespace: 'full' },
    // What is typed stays as typed: "1. " and "*" are text until a button says otherwise.
    enableInputRules: false,
    enablePasteRules: false,
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      // Each cell of a pasted table becomes a line, or its words would run together.
      transformPastedHTML: pasted => pasted.replace(/<t[dh](?:\s[^>]*)?>/gi, '$&<div>'),
    },
    onUpdate: () => onChange(editor.getHTML()),
  });
  for (const format of FORMATS) {
    const [face, toggle] = BUTTONS[format];
    const button = toolbar.appendChild(document.createElement('button'));
    const title = formatLabels[format];
    Object.assign(button, { className: format, title, ariaLabel: title });
    button.dataset.face = face;
    // The keyboard stays open and the selection stays put.
    button.onmousedown = event => event.preventDefault();
    button.onclick = () => toggle(editor.chain().focus()).run();
    editor.on('transaction', () => (button.ariaPressed = String(editor.isActive(format))));
  }
  return {
    async read() {
      // Losing focus ends a composition, and ProseMirror takes it in a moment later.
      editor.view.dom.blur();
      await new Promise(resolve => setTimeout(resolve, 30));
      return editor.getHTML();
    },
    destroy: () => editor.destroy(),
  };
}
