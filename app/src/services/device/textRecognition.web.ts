import type {Line, Worker} from 'tesseract.js';
import type {CardLine} from '@workplace/core/customers/tools';
import type * as Phone from './textRecognition';

/** The web build puts these files there. Left to itself, tesseract.js would fetch them from a CDN. */
const FILES = '/app/ocr';
/** Out of 100. Logos and patterns are read as text with less. */
const LEAST_CONFIDENCE = 40;

async function startWorker(): Promise<Worker> {
  const {createWorker, OEM, PSM} = await import('tesseract.js');
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FILES}/worker.min.js`,
      corePath: `${FILES}/tesseract-core-simd-lstm.wasm.js`,
      langPath: FILES,
      workerBlobURL: false,
      // The only way to hear that the language could not be fetched.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

const toCardLine = ({text, bbox}: Line): CardLine => ({text, height: bbox.y1 - bbox.y0});

export const recogniseText: typeof Phone.recogniseText = async uri => {
  const worker = await startWorker();
  try {
    const {data} = await worker.recognize(uri, {rotateAuto: true}, {blocks: true});
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines))
      .filter(line => line.confidence >= LEAST_CONFIDENCE)
      .map(toCardLine);
  } finally {
    await worker.terminate();
  }
};
