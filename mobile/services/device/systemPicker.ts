import { Platform } from 'react-native';

const SLIDE_AWAY_MS = 600;

/** An iOS picker answers while it still slides away, and until it has gone no sheet can open. */
export async function pickerGone(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, SLIDE_AWAY_MS));
}
