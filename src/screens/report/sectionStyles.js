import Footprints from "lucide-react-native/icons/footprints";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Hourglass from "lucide-react-native/icons/hourglass";
import Repeat from "lucide-react-native/icons/repeat";
import Sparkle from "lucide-react-native/icons/sparkle";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { colors } from "../../theme";

/** The icon and color of each section of a report, in reading order. */
export const SECTION_STYLES = {
  summary: { icon: Sparkle, color: colors.accent },
  communication: { icon: Repeat, color: colors.accent },
  strengths: { icon: HeartHandshake, color: colors.positive },
  tension: { icon: TriangleAlert, color: colors.danger },
  change: { icon: Hourglass, color: colors.violet },
  plan: { icon: Footprints, color: colors.positive },
};
