import type { Account } from '../../api/generated';
import { PLAN_NAMES } from '../../format/plans';
import { getServices } from '../../services';
import { copyText } from '../common/copyText';

export async function contactSupport({ plan, supportEmail }: Account): Promise<void> {
  const subject = encodeURIComponent(`Unsaid support (${PLAN_NAMES[plan]} plan)`);
  try {
    await getServices().links.openUrl(`mailto:${supportEmail}?subject=${subject}`);
  } catch {
    copyText(supportEmail, `No mail app opened, so we copied ${supportEmail} for you.`);
  }
}
