export const FACT_LEVELS = {
  fluent: { label: 'Fast', icon: 'checkmark-sharp', iconSize: 14 },
  developing: { label: 'Getting there', icon: 'ellipse', iconSize: 7 },
  weak: { label: 'Tricky', icon: 'flash', iconSize: 13 },
  unseen: { label: 'Not seen' },
};
