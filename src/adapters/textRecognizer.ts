import { DocumentText } from '../../modules/document-text';
import type { TextRecognizer } from '../services/textRecognizer';

// Vision's documented default is 1/32 of the image height, which excludes every line of a long receipt or a letter page.
const MIN_TEXT_HEIGHT = 0;

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const observations = await DocumentText.recognizeText(imageUri, MIN_TEXT_HEIGHT);
    return observations.map(({ text, x, y, width, height }) => ({ text, x, y: 1 - y - height, width, height }));
  },
};
