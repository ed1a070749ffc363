import type { PublicBox } from '../../api/generated';

export type SubmitterRouteParams = {
  OpenBox: undefined;
  Submit: { slug: string; channelToken?: string };
  SubmitPreview: { box: PublicBox };
  MyReplies: undefined;
  Privacy: undefined;
};

export const submitterRoutes = <></>;
