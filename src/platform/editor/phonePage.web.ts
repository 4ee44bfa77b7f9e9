import type { EditorOptions } from './editorOptions';
import { mountEditor } from './mountEditor.web';

// The script of the page that the phones' WebView shows; web/build/editorPage.cjs bundles it.

declare const editorOptions: EditorOptions;
declare const ReactNativeWebView: { postMessage(message: string): void };

const post = (html: string, asked = false): void =>
  ReactNativeWebView.postMessage(JSON.stringify({ html, asked }));

const editor = mountEditor(document.body, editorOptions, post);

addEventListener('read', () => void editor.read().then(html => post(html, true)));
