import type { ContactDetails } from '../../domain/contacts/contact';
import { parseBusinessCard } from '../../domain/contacts/parseBusinessCard';
import type { Services } from '../../services/services';
import { scanPages } from '../capture/captureReceipt';

/**
 * Reads a card with the camera, or returns null when the owner cancels. A second page, the back of the card, fills the
 * fields that the first lacks. The images are not kept.
 */
export function scanBusinessCard({
  documentScanner,
  fileStorage,
  textRecognizer,
}: Pick<Services, 'documentScanner' | 'fileStorage' | 'textRecognizer'>): Promise<ContactDetails | null> {
  return scanPages(documentScanner, async (pageUris) => {
    if (pageUris.length === 0) return null;
    const sides: ContactDetails[] = [];
    try {
      for (const uri of pageUris) sides.push(parseBusinessCard(await textRecognizer.recognizeText(uri)));
    } finally {
      for (const uri of pageUris) await fileStorage.deletePath(uri);
    }
    const findValue = (field: keyof ContactDetails): string => sides.find((side) => side[field] !== '')?.[field] ?? '';
    return {
      name: findValue('name'),
      company: findValue('company'),
      phone: findValue('phone'),
      email: findValue('email'),
    };
  });
}
