import type { ChannelKind } from '../../../api/generated';
import type { OwnerBox } from '../../../store/boxes';

/** A box that the server has created, and that therefore has a link. */
export type LinkedBox = OwnerBox & { slug: string; url: string };

export function hasLink(box: OwnerBox): box is LinkedBox {
  return box.url !== null;
}

/** Returns the link that counts its opens for the built-in channel `kind`. */
export function getChannelUrl(box: LinkedBox, kind: Exclude<ChannelKind, 'custom'>): string {
  return box.channels.find((channel) => channel.kind === kind)?.url ?? box.url;
}
