import { getStandInSettings, useStandInSettings } from '../standInSettingsStore';

const PHONE_FRAME_CSS = `
  @media (min-width: 600px) {
    body { display: grid; place-items: center; background: #d7dbe3; }
    #root {
      position: relative;
      width: 390px;
      height: min(844px, 100vh);
      overflow: hidden;
      border-radius: 24px;
      box-shadow: 0 12px 48px rgb(15 23 42 / 25%);
    }
    [style*='safe-area-inset-top'] {
      padding: 16px 0 8px !important;
    }
  }
  /* The app draws its own focus border around text fields. */
  input, textarea { outline: none; }`;

// On a phone, a covered screen or inactive tab keeps its layout. The navigators' web versions
// use display: none, where a list measures every row as 0 high and so renders all of them.
const COVERED_SCREEN_CSS = `
  #root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
    opacity: 0;
  }`;

// On a phone, an inactive tab is detached. The web version paints it behind the active one.
const INACTIVE_TAB_CSS = `
  #root [style='z-index: -1;'] > [aria-hidden='true'] { content-visibility: hidden; }`;

// A page cannot set env(safe-area-inset-*), so this overrides the padding that uses it.
const SAFE_AREA_CSS = `
  [style*='safe-area-inset-top'] { padding: 47px 0 34px !important; }
  @media (max-height: 700px) {
    [style*='safe-area-inset-top'] { padding: 20px 0 0 !important; }
  }`;

/** Shows the app at phone width in a wide window, with a phone's insets on request. */
export function installPageStyles(): void {
  const style = document.head.appendChild(document.createElement('style'));
  const updateStyles = () => {
    const hasSafeArea = getStandInSettings().safeArea === 'phone';
    style.textContent =
      PHONE_FRAME_CSS +
      COVERED_SCREEN_CSS +
      INACTIVE_TAB_CSS +
      (hasSafeArea ? SAFE_AREA_CSS : '');
  };
  updateStyles();
  useStandInSettings.subscribe(updateStyles);
}
