import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openApp, press, settle } from './support/app';
import { server } from './support/server';

const mockFolders = new Set<string>();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => {
  const { Text } = jest.requireActual('react-native');
  return { default: ({ source }) => <Text>{source.uri}</Text> };
});
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockFolders.has(this.uri);
    }
    create = () => mockFolders.add(this.uri);
    delete = () => mockFolders.delete(this.uri);
    static downloadFileAsync = jest.fn(async (_url, file) => file);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const LOCAL = 'file:///cache/exports/e1/Report.pdf';

test('on a phone, the PDF is previewed, shared and printed from a copy that goes with the screen', async () => {
  server.overrides['POST /exports'] = { id: 'e1', status: 'queued', fileName: 'Report.pdf', url: null };
  server.overrides['GET /exports/e1'] = { id: 'e1', status: 'ready', fileName: 'Report.pdf', url: '/f?s=1' };
  await openApp('Chat', { conversationId: server.answers.comps.conversationId });
  await press('Export PDF');
  await settle();
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^http.*\/f\?s=1$/),
    expect.anything(),
  );
  expect(screen.getByText(LOCAL)).toBeOnTheScreen();

  await press('Share');
  expect(shareAsync).toHaveBeenCalledWith(LOCAL, expect.objectContaining({ mimeType: 'application/pdf' }));

  const failure = (code: string) => Object.assign(new Error(), { code });
  jest.mocked(printAsync).mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith({ uri: LOCAL });
  expect(screen.queryByText(/Something went wrong/)).toBeNull();
  jest.mocked(printAsync).mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await press('Print');
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();

  expect(mockFolders.size).toBe(1);
  await press('Back');
  await settle();
  expect(mockFolders.size).toBe(0);
});
