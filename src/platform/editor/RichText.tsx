import page from 'editor-page';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { RichTextProps } from './editorOptions';
import { fillPage } from './fillPage';

/** Fixed, so that the page scrolls its own caret into view and the toolbar stays. */
const HEIGHT = 300;
const ANSWER_MS = 1500;

export function RichText({ ref, onChange, ...options }: RichTextProps): ReactElement {
  const view = useRef<WebView>(null);
  const answer = useRef<(html: string) => void>(null);
  const [{ source, life }, setPage] = useState(() => ({
    source: { html: fillPage(page, options) },
    life: 0,
  }));
  // The system may end the page's process; a new one starts from the last text that it reported.
  const revive = (): void => setPage({ source: { html: fillPage(page, options) }, life: life + 1 });

  useImperativeHandle(ref, () => ({
    read: () =>
      new Promise(resolve => {
        answer.current = resolve;
        view.current?.injectJavaScript("dispatchEvent(new Event('read')); true;");
        setTimeout(() => resolve(options.html), ANSWER_MS);
      }),
  }));
  function receive({ nativeEvent }: WebViewMessageEvent): void {
    const { html, asked } = JSON.parse(nativeEvent.data) as { html: string; asked: boolean };
    if (asked) answer.current?.(html);
    else onChange(html);
  }
  return (
    <View style={{ height: HEIGHT }}>
      <WebView
        key={life}
        ref={view}
        source={source}
        // An address outside this list would be handed to the browser instead of being refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        nestedScrollEnabled
        hideKeyboardAccessoryView
        keyboardDisplayRequiresUserAction={false}
        onMessage={receive}
        onContentProcessDidTerminate={revive}
        onRenderProcessGone={revive}
      />
    </View>
  );
}
