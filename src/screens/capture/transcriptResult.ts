import { createScreenResult } from '../../navigation/createScreenResult';

export type TranscriptResult =
  { action: 'use'; text: string } | { action: 'recordAgain' };

export const transcriptResult = createScreenResult<TranscriptResult>();
