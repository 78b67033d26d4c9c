import type {AppArea} from 'layouts/area';
import {useSampleExpiry, useVisitorsSite} from 'services/sample';

function SampleKeeper(): null {
  useVisitorsSite();
  useSampleExpiry();
  return null;
}

export const sample: AppArea = {stacks: [], Background: SampleKeeper};
