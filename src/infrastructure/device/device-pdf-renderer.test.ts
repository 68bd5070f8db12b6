import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createCacheFile, listAllFileNames, resetFileSystem } from '@test/fakes/mock-file-system';

import { deviceExportStorage } from './device-export-storage';
import { devicePdfRenderer as pdfRenderer } from './device-pdf-renderer';

jest.mock('expo-print');
jest.mock('expo-image-manipulator', () =>
  jest.requireActual<object>('@test/fakes/fake-image-manipulator'),
);

afterEach(resetFileSystem);

describe('renderPdf', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(printToFileAsync).mockImplementation((options) => {
      const { uri } = createCacheFile('5F0C2A9E.pdf', options?.html ?? '');
      return Promise.resolve({ uri, numberOfPages: 1 });
    });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('renames the printed file', async () => {
    await pdfRenderer.renderPdf('Mojito', 'mojito.pdf');

    expect(listAllFileNames(Paths.cache)).toEqual(['mojito.pdf']);
  });

  test('replaces an earlier PDF of the same name', async () => {
    await pdfRenderer.renderPdf('1 serving', 'mojito.pdf');

    const { uri } = await pdfRenderer.renderPdf('2 servings', 'mojito.pdf');

    expect(await new File(uri).text()).toBe('2 servings');
  });

  test('stores the PDF where removeAllFiles deletes it', async () => {
    await pdfRenderer.renderPdf('Mojito', 'mojito.pdf');

    await deviceExportStorage.removeAllFiles();

    expect(listAllFileNames(Paths.cache)).toEqual([]);
  });

  test('sets the iOS margins and the Android text zoom', async () => {
    await pdfRenderer.renderPdf('Mojito', 'mojito.pdf');

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        margins: { top: 44, right: 44, bottom: 44, left: 44 },
        textZoom: 100,
      }),
    );
  });

  test('rejects when printing fails', async () => {
    const error = new Error('Error occurred while printing to PDF');
    jest.mocked(printToFileAsync).mockRejectedValue(error);

    await expect(pdfRenderer.renderPdf('Mojito', 'mojito.pdf')).rejects.toBe(error);
  });

  test('rejects after the timeout when printing never settles', async () => {
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(jest.fn()));

    const rendering = pdfRenderer.renderPdf('Mojito', 'mojito.pdf');
    jest.advanceTimersByTime(30_000);

    await expect(rendering).rejects.toThrow('timeout');
  });
});

describe('createImageDataUri', () => {
  const IMAGE_CONTENT = JSON.stringify({ width: 720, height: 720 });

  test('encodes a photo as a JPEG', async () => {
    const { uri } = createCacheFile('photo.jpg', IMAGE_CONTENT);

    expect(await pdfRenderer.createImageDataUri(uri)).toMatch(/^data:image\/jpeg;base64,\w+/);
  });

  test('rejects when the photo is missing', async () => {
    const { uri } = new File(Paths.document, 'missing.jpg');

    await expect(pdfRenderer.createImageDataUri(uri)).rejects.toThrow('does not exist');
  });

  test('encodes the drawable of an Android release build as a PNG', async () => {
    const drawable = new Asset({ name: 'mojito', type: 'webp', uri: 'assets_drinks_mojito' });
    Object.assign(drawable, { localUri: drawable.uri, downloaded: true });
    jest.spyOn(Asset, 'fromModule').mockReturnValue(drawable);
    jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(function (this: Asset) {
      if (!this.downloaded) {
        this.localUri = createCacheFile('ExponentAsset.webp', IMAGE_CONTENT).uri;
      }
      return Promise.resolve(this);
    });

    expect(await pdfRenderer.createImageDataUri(1)).toMatch(/^data:image\/png;base64,\w+/);
  });
});
