import { formatSummary } from '../utils/formatting';
import type { Measurement } from '../utils/measurement';
import type { Dependencies } from './dependencies';

/** The Web Share API rejects with these when the user cancels and when a sheet is already open. */
const IGNORED_ERROR_NAMES = ['AbortError', 'InvalidStateError'];

/** No platform reports delivery, and on iOS the promise can stay pending after a cancel. */
export async function shareSummary(
  openShareSheet: Dependencies['openShareSheet'],
  measurements: Measurement[],
): Promise<'opened' | 'unavailable'> {
  try {
    await openShareSheet(formatSummary(measurements));
    return 'opened';
  } catch (error) {
    return IGNORED_ERROR_NAMES.includes((error as Error).name) ? 'opened' : 'unavailable';
  }
}
