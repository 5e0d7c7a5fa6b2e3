import { DocumentText } from '../../modules/document-text';
import type { TextRecognizer } from '../services/textRecognizer';

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const observations = await DocumentText.recognizeText(imageUri);
    return observations.map(({ text, x, y, width, height }) => ({ text, x, y: 1 - y - height, width, height }));
  },
};
