import TextRecognition, {TextRecognitionScript} from '@react-native-ml-kit/text-recognition';
import type {CardLine} from '@workplace/core/customers/tools';

/** The text in a photo, read on the device. */
export async function recogniseText(uri: string): Promise<CardLine[]> {
  // The Chinese model reads Latin letters too; the default one reads nothing else.
  const {blocks} = await TextRecognition.recognize(uri, TextRecognitionScript.CHINESE);
  return blocks.flatMap(block =>
    block.lines.map(({text, frame}) => ({text, height: frame?.height ?? 0})),
  );
}
