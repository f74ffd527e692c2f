import { palettes } from '@tenlo/domain/palettes';

/**
 * The palettes as custom properties: `textStrong` becomes `--text-strong`, and a tone's `fill`
 * becomes `--danger-fill`. An element with `data-tone="danger"` also has it as `--tone-fill`.
 */
export function buildPaletteCss() {
  const darkDeclarations = buildThemeDeclarations('dark');
  return [
    `:root{${buildThemeDeclarations('light')}}`,
    `:root[data-theme=dark]{${darkDeclarations}}`,
    `@media (prefers-color-scheme:dark){:root:not([data-theme=light]){${darkDeclarations}}}`,
    ...Object.entries(palettes.light.tones).map(buildToneRule),
  ].join('\n');
}

function buildThemeDeclarations(theme) {
  const { tones, ...colors } = palettes[theme];
  const toneColors = Object.entries(tones).flatMap(([tone, roles]) =>
    Object.entries(roles).map(([role, color]) => [`${tone}-${role}`, color]),
  );
  const declarations = [
    ...Object.entries(colors),
    ...toneColors,
    ['shade', palettes.dark.page],
  ].map(([name, color]) => `--${convertToKebabCase(name)}:${color}`);
  return [`color-scheme:${theme}`, ...declarations].join(';');
}

function buildToneRule([tone, roles]) {
  const declarations = Object.keys(roles).map((role) => `--tone-${role}:var(--${tone}-${role})`);
  return `[data-tone=${tone}]{${declarations.join(';')}}`;
}

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
