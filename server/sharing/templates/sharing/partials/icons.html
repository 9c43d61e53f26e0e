<svg hidden>
  <symbol id="icon-download" viewBox="0 0 24 24"><path d="M8.5 8.5h-2a2 2 0 0 0-2 2v9a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-9a2 2 0 0 0-2-2h-2M12 2.5v14m-3.5-3.5 3.5 3.5 3.5-3.5"/></symbol>
  <symbol id="icon-play" viewBox="0 0 24 24"><path fill="currentColor" d="M8 5.5v13l10.5-6.5z"/></symbol>
  <symbol id="icon-lock" viewBox="0 0 24 24"><rect x="4.5" y="10" width="15" height="11.5" rx="2.5"/><path d="M8 10V6.5a4 4 0 0 1 8 0V10"/></symbol>
  <symbol id="icon-unlink" viewBox="0 0 24 24"><path transform="rotate(-45 12 12)" d="M9 16H5a4 4 0 0 1 0-8h4m6 0h4a4 4 0 0 1 0 8h-4M12 2.5V5m0 14v2.5"/></symbol>
  <symbol id="icon-shield" viewBox="0 0 24 24"><path d="M12 2.5c2.5 1.3 5 2.2 8.5 2.7.5 9-4.5 14-8.5 16.3C8 19.2 3 14.2 3.5 5.2 7 4.7 9.5 3.8 12 2.5zM8.5 12l2.5 2.5 4.5-5.5"/></symbol>
  <symbol id="icon-alert" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7.5V13m0 3.4v.1"/></symbol>
  <symbol id="icon-image" viewBox="0 0 24 24"><rect x="2.5" y="4" width="19" height="16" rx="2.5"/><circle cx="16" cy="9" r="1.5"/><path d="m2.5 16.5 6-5.5 9 9m-3-3 3-2.5 4 3"/></symbol>
  <symbol id="icon-back" viewBox="0 0 24 24"><path d="m15 5-7 7 7 7"/></symbol>
  <symbol id="icon-forward" viewBox="0 0 24 24"><path d="m9 5 7 7-7 7"/></symbol>
  <symbol id="icon-close" viewBox="0 0 24 24"><path d="m5.5 5.5 13 13m0-13-13 13"/></symbol>
  <symbol id="icon-zoom-in" viewBox="0 0 24 24"><circle cx="10.5" cy="10.5" r="7"/><path d="m15.5 15.5 5 5m-13-10h6m-3-3v6"/></symbol>
  <symbol id="icon-zoom-out" viewBox="0 0 24 24"><circle cx="10.5" cy="10.5" r="7"/><path d="m15.5 15.5 5 5m-13-10h6"/></symbol>
</svg>
