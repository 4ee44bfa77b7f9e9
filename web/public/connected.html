<!doctype html>
<meta charset="utf-8" />
<title>성경 연구 노트</title>
<script>
  new BroadcastChannel('drive-consent').postMessage(location.hash.slice(1));
  history.replaceState(null, '', location.pathname);
  close();
</script>
<p>이 창은 닫아도 됩니다. You can close this window.</p>
