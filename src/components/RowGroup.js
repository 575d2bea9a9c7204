import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../theme";
import Card from "./Card";
import Divider from "./Divider";

/** A card with a divider between its children. */
const RowGroup = ({ children, ...cardProps }) => (
  <Card style={styles.group} {...cardProps}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: spacing.xs / 2 } });

export default RowGroup;
