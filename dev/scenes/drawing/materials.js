export const BRICK = {
  size: [0.23, 0.08],
  gap: 0.012,
  color: '#a4523a',
  jointColor: '#cdbfae',
  variation: 0.2,
};
export const CONCRETE_BLOCK = {
  size: [0.4, 0.2],
  gap: 0.012,
  color: '#b4b1a8',
  jointColor: '#8b887f',
  variation: 0.05,
};
export const OAK_FLOOR = { size: [1.3, 0.13], gap: 0.005, color: '#b0804f', variation: 0.13 };
export const SHINGLES = { size: [0.32, 0.14], gap: 0.014, color: '#4d5560', variation: 0.22 };
export const SIDING = { size: [9, 0.18], gap: 0.018, color: '#6f8fa8', variation: 0.025 };

export const COPPER = '#c9773f';
export const LUMBER = '#dfb97f';
export const TRIM = '#f0eee7';
