/** Values that test how a layout copes with length. */

export const LONG_WORKSHOP_NAME = 'Kfz-Meisterbetrieb Schwarzenberger & Söhne, Berlin-Tempelhof';
export const LARGE_OFFER = { partsCents: 1_000_000, labourCents: 234_567 };
