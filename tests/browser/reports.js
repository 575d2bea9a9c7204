/** Creates a Plus user whose one relationship has situationCount readings. */
export const createPlusHistory = async (server, situationCount, relationshipOverrides) => {
  const user = await server.createUser({ hasPlus: true });
  const relationship = await user.createRelationship(relationshipOverrides);
  for (let index = 0; index < situationCount; index++) await user.createMessage(relationship);
  return { user, relationship };
};

/** Opens the list of reports from Home, through the relationship's menu. */
export const openReports = async (app) => {
  await app.openRelationship();
  await app.pressButton("خيارات");
  await app.pressInSheet("التقرير العميق");
};
