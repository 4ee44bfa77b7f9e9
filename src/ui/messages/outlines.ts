import { wording } from './wording';

export const outlines = wording({ write: '개요 쓰기' }, { write: 'Write outline' });
