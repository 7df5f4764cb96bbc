<!doctype html>
<title>Licol</title>
<script>
  new BroadcastChannel('licol-sign-in').postMessage(location.href);
  close();
</script>
<p>You can close this window.</p>
