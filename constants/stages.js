export const STAGES = ['before', 'during', 'after'];
