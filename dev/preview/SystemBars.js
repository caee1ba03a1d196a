/** The status bar and home indicator, drawn over the app's safe-area insets. */
export const SystemBars = () => (
  <div className="system-bars" aria-hidden>
    <div className="status-bar">
      <svg width="68" height="13" fill="currentColor">
        <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3.5h3V12H9zM13.5 1h3v11h-3z" />
        <path d="M30 12.5 22 4a11.5 11.5 0 0 1 16 0z" />
        <rect x="44" y="1" width="21" height="11" rx="3" />
        <rect x="66" y="4.5" width="2" height="4" rx="1" />
      </svg>
    </div>
    <div className="home-indicator" />
  </div>
);
