import { colors } from "../theme";

export const GENDERS = ["male", "female"];

const COLORS_BY_TYPE = {
  spouse: colors.rose,
  fiance: colors.rose,
  friend: colors.them,
  sibling: colors.positive,
  mother: colors.positive,
  father: colors.positive,
  colleague: colors.violet,
  manager: colors.violet,
};

/** The avatar color in lists. Inside a conversation the other person is always `colors.them`. */
export const getRelationshipColor = ({ type }) => COLORS_BY_TYPE[type];

/** Returns what the user calls the other person, such as "my friend". */
export const getRoleLabel = ({ type, grammaticalGender }, t) =>
  t(`relationship.roles.${type}.${grammaticalGender}`);
