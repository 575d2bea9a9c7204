import CircleAlert from "lucide-react-native/icons/circle-alert";

import { colors } from "../theme";
import Footnote from "./Footnote";

/** Renders nothing without text. */
const FieldError = ({ text }) =>
  text ? <Footnote role="alert" icon={CircleAlert} color={colors.danger} text={text} /> : null;

export default FieldError;
