import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { MEGABYTE } from '@loadcall/shared/media/limits';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { PhotosScreen } from '@/components/photos/PhotosScreen';
import { ReviewScreen } from '@/components/photos/ReviewScreen';
import { UploadScreen } from '@/components/photos/UploadScreen';
import { clearSession } from '@/services/access/viewer';
import { usePhotoUploadStore } from '@/store/photoUploadStore';
import { pressButton } from './support/actions';
import { ErrorResponse } from './support/fakeApi';
import { buildCompetition, buildOrganiser } from './support/records';
import { advanceTime, renderScreen } from './support/renderApp';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
  release: jest.fn(),
};
const mockContext = {
  resize: jest.fn(() => mockContext),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};
jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

const competition = buildCompetition();
const path = `/competitions/${competition.id}/photos`;
const photo = {
  id: 'photo-1',
  competitionId: competition.id,
  url: `/api${path}/photo-1/image`,
  thumbUrl: `/api${path}/photo-1/thumbnail`,
  width: 1500,
  height: 1000,
  caption: 'On finals',
  state: 'pending',
  createdAt: '2026-05-14T08:00:00Z',
};

function renderAsOrganiser(element, responses) {
  return renderScreen(element, { competition, responses, viewer: buildOrganiser(competition.id) });
}

beforeEach(() => {
  jest.clearAllMocks();
  usePhotoUploadStore.setState({ uploads: [] });
});

describe('upload', () => {
  async function choosePhoto({
    fileSize = MEGABYTE,
    width = 3024,
    height = 4032,
    respond = () => photo,
  } = {}) {
    const sendPhoto = jest.fn(respond);
    const { api } = await renderAsOrganiser(<UploadScreen />, {
      [`GET ${path}/mine`]: [],
      [`POST ${path}`]: sendPhoto,
    });
    Object.assign(mockImage, { width, height });
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC', fileSize }],
    });
    await pressButton('Choose photos');
    return { api, sendPhoto };
  }

  test('a 3024×4032 HEIC is converted to a 1920×2560 JPEG', async () => {
    await choosePhoto();
    await pressButton('Upload 1 photo');
    expect(mockContext.resize).toHaveBeenCalledWith({ width: 1920, height: 2560 });
    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test('an 800×600 photo is not enlarged', async () => {
    await choosePhoto({ width: 800, height: 600 });
    await pressButton('Upload 1 photo');
    expect(mockContext.resize).toHaveBeenCalledWith({ width: 800, height: 600 });
  });

  test('a photo over 15 MB is refused before any upload', async () => {
    await choosePhoto({ fileSize: 15 * MEGABYTE + 1 });
    expect(screen.getByText('This file is larger than 15 MB.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload 1 photo' })).toBeNull();
  });

  test('an upload that failed offline resumes when the server answers again', async () => {
    const { api, sendPhoto } = await choosePhoto();
    api.isOffline = true;
    await pressButton('Upload 1 photo');
    await advanceTime(10_000);
    expect(screen.getByRole('button', { name: 'Retry IMG_1.HEIC' })).toBeOnTheScreen();

    api.isOffline = false;
    await advanceTime(10_000);

    expect(sendPhoto).toHaveBeenCalledTimes(1);
  });

  test('a full disk shows its reason, and Retry sends the photo again', async () => {
    const { sendPhoto } = await choosePhoto({ respond: () => new ErrorResponse(507, 'storage_failed') });
    await pressButton('Upload 1 photo');
    expect(screen.getByText(/disk may be full/)).toBeOnTheScreen();

    await pressButton('Retry IMG_1.HEIC');

    expect(sendPhoto).toHaveBeenCalledTimes(2);
  });
});

test('a thumbnail is requested with the token in a header', async () => {
  await renderAsOrganiser(<PhotosScreen />, { [`GET ${path}`]: [photo] });
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `https://loadcall.test${photo.thumbUrl}`,
    headers: { authorization: 'Bearer session-token' },
  });
});

test('signing out clears the cached images', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await renderAsOrganiser(<PhotosScreen />, { [`GET ${path}`]: [photo] });
  await act(async () => clearSession());
  await advanceTime(10);
  expect(clearDiskCache).toHaveBeenCalled();
});

test('the full-screen view names its image by the caption', async () => {
  await renderScreen(<PhotoPager photos={[photo]} index={0} />);
  expect(screen.getByLabelText('On finals')).toBeOnTheScreen();
});

test('Undo returns a rejected photo to the review queue', async () => {
  let state = 'pending';
  await renderAsOrganiser(<ReviewScreen />, {
    [`GET ${path}/review-queue`]: () =>
      state === 'pending' ? { pendingCount: 1, photos: [photo] } : { pendingCount: 0, photos: [] },
    [`PATCH ${path}/photo-1`]({ body }) {
      state = body.state;
      return { ...photo, state };
    },
  });
  await pressButton('Reject');
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('1 photo waiting')).toBeOnTheScreen();
});
