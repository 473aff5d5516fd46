import Share from 'react-native-share';
import { createNativeShareSheet } from '../../src/platform/native/native-share-sheet';
import { contentsByUri } from '../support/memory-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../support/memory-file-system'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const photoUri = 'file:///documents/images/user-1/photo.jpg';
const shareSheet = createNativeShareSheet();

beforeEach(() => contentsByUri.set(photoUri, 'first photo'));

it('shares the note and a cache file whose path has no user id', async () => {
  await shareSheet.shareContent({ message: 'It flew', photoUri });

  expect(Share.open).toHaveBeenLastCalledWith({
    failOnCancel: false,
    message: 'It flew',
    url: 'file:///cache/our-build.jpg',
    type: 'image/jpeg',
  });
});

it('replaces the cache file of an earlier share', async () => {
  await shareSheet.shareContent({ message: null, photoUri });
  contentsByUri.set(photoUri, 'second photo');

  await shareSheet.shareContent({ message: null, photoUri });

  expect(contentsByUri.get('file:///cache/our-build.jpg')).toBe('second photo');
});

it('shares only the note when photoUri is null', async () => {
  await shareSheet.shareContent({ message: 'It flew', photoUri: null });

  expect(Share.open).toHaveBeenLastCalledWith({ failOnCancel: false, message: 'It flew' });
});
