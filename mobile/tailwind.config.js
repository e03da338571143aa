const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');
const tokens = require('./constants/tokens.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toVariableName = (name) => `--color-${toKebabCase(name)}`;
const toVariableColor = (name) => `rgb(var(${toVariableName(name)}) / <alpha-value>)`;
const toRgbChannels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

const createVariables = (colors) =>
  mapEntries(colors, ([name, hex]) => [toVariableName(name), toRgbChannels(hex)]);

// NativeWind resolves 1rem to 14 on a phone and 16 in a browser. Pixel scales agree on both.
const convertRemToPixels = (scale) =>
  mapEntries(scale, ([key, value]) => [
    key,
    value.endsWith('rem') ? `${parseFloat(value) * 16}px` : value,
  ]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because dev/mobile re-exports this file from another directory.
  content: ['app', 'components', 'hooks', 'constants', 'adapters'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}')
  ),
  presets: [require('nativewind/preset')],
  // The theme follows the system through the variables below, so `dark:` is unused. With 'media',
  // NativeWind's web runtime throws when the development server injects the stylesheet.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(tokens.themeColors.light, ([name]) => [
        toKebabCase(name),
        toVariableColor(name),
      ]),
      ...mapEntries(tokens.fixedColors, ([name, hex]) => [toKebabCase(name), hex]),
      mood: tokens.moodColors,
    },
    spacing: convertRemToPixels(defaultTheme.spacing),
    lineHeight: convertRemToPixels(defaultTheme.lineHeight),
    borderRadius: {
      ...convertRemToPixels(defaultTheme.borderRadius),
      ...mapEntries(tokens.radii, ([name, radius]) => [name, `${radius}px`]),
    },
    fontSize: mapEntries(tokens.typeScale, ([name, { size, lineHeight }]) => [
      name,
      [`${size}px`, `${lineHeight}px`],
    ]),
    // Each Nunito weight is its own font family, so `font-bold` selects a family. Phones ignore
    // the second family, which a browser shows if Nunito fails to load.
    fontWeight: {},
    fontFamily: mapEntries(tokens.fontFamilies, ([name, family]) => [name, [family, 'sans-serif']]),
    extend: {
      textColor: { muted: toVariableColor('textMuted') },
      maxWidth: {
        xs: '320px',
        sm: '384px',
        md: '448px',
        lg: '512px',
        xl: '576px',
        '2xl': '672px',
        '3xl': '768px',
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createVariables(tokens.themeColors.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createVariables(tokens.themeColors.dark),
        },
      })
    ),
  ],
};
