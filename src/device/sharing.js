import { shareAsync } from 'expo-sharing';

export const sharing = {
  // Both platforms take the content type from the file's extension.
  shareFile: ({ name, uri }) => shareAsync(uri, { dialogTitle: name }),
};
