import { LinearGradient } from "expo-linear-gradient";

// Gradients are not mirrored under right-to-left layout, so they start at the top right.
const TOP_RIGHT = { x: 1, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };

const Gradient = (props) => <LinearGradient start={TOP_RIGHT} end={BOTTOM_LEFT} {...props} />;

export default Gradient;
