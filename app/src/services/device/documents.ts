import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {localFailure} from 'lib/failure';

export interface PickedDocument {
  name: string;
  /** A temporary address. */
  uri: string;
}

/**
 * Null if the user backed out. Only a browser narrows the choice to the extensions: phones give
 * calendars and contact cards too many different types for a filter to be safe.
 */
export async function chooseDocument(
  _extensions: readonly string[],
): Promise<PickedDocument | null> {
  try {
    const [file] = await pick();
    const name = file.name ?? 'file';
    const [copy] = await keepLocalCopy({
      files: [{uri: file.uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw localFailure('storage');
    }
    return {name, uri: copy.localUri};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
