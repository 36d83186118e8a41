import type { WisdomItem } from '@stillpond/contract/records/content';

import { listOfflineImageKeys } from './wisdomList';

function createPhotos(count: number): WisdomItem[] {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    type: 'photo',
    text: null,
    imageKey: `${index}.webp`,
    attribution: null,
    showOn: index === 99 ? '2027-01-26' : null,
  }));
}

describe('listOfflineImageKeys', () => {
  it('lists every photo of a small library', () => {
    expect(listOfflineImageKeys(createPhotos(20), '2027-01-20')).toHaveLength(20);
  });

  it('limits a large library to 30 photos', () => {
    expect(listOfflineImageKeys(createPhotos(100), '2027-01-20')).toHaveLength(30);
  });

  it('prefers a photo that is due within a week', () => {
    expect(listOfflineImageKeys(createPhotos(100), '2027-01-20')).toContain('99.webp');
  });
});
