import { palettes } from '@tenlo/domain/palettes';
import { useColorScheme } from 'react-native';
import { getDevApiUrl } from './getDevApiUrl.js';

const MIN_DESKTOP_WIDTH = 600;

const PAGE_STYLE = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 12,
  padding: 16,
  font: '600 14px system-ui, sans-serif',
};
const FRAME_STYLE = {
  width: 390,
  height: 844,
  minHeight: 0,
  border: '8px solid #2B2E40',
  borderRadius: 32,
};

export function isDesktopWindow() {
  return window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Loads this page again in a phone-sized iframe, whose viewport the app's sheets and layout use. */
export function PhoneFrame() {
  const { recessed, tones } = palettes[useColorScheme()];

  return (
    <main style={{ ...PAGE_STYLE, background: recessed }}>
      <iframe title="Tenlo" src={location.href} style={FRAME_STYLE} />
      <a
        href={`${getDevApiUrl()}/dev`}
        target="devConsole"
        style={{ color: tones.brand.foreground }}
      >
        Open the dev console for test logins and email codes
      </a>
    </main>
  );
}
