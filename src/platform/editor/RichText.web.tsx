import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import './editor.css';
import type { RichTextHandle, RichTextProps } from './editorOptions';

export function RichText(props: RichTextProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const editor = useRef<RichTextHandle>(null);
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  useImperativeHandle(props.ref, () => ({
    read: async () => editor.current?.read() ?? props.html,
  }));
  useEffect(() => {
    const mounted = import('./mountEditor.web').then(({ mountEditor }) => {
      if (!holder.current) return undefined;
      const tell = (html: string): void => latest.current.onChange(html);
      const made = mountEditor(holder.current, latest.current, tell);
      editor.current = made;
      return made;
    });
    return () => void mounted.then(made => made?.destroy());
  }, []);
  return <div ref={holder} className="rich-text" />;
}
