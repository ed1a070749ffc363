export type BoxRouteParams = {
  BoxTemplates: undefined;
  BoxDetail: { boxId: string };
};

export const boxRoutes = <></>;
