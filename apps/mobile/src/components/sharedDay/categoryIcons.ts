import type { SharingCategory } from "@twotide/domain";
import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import Cookie from "lucide-react-native/icons/cookie";
import Droplet from "lucide-react-native/icons/droplet";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";
import Moon from "lucide-react-native/icons/moon";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Stethoscope from "lucide-react-native/icons/stethoscope";

export const ICON_BY_CATEGORY: Record<SharingCategory, LucideIcon> = {
  cycle: Droplet,
  symptoms: Activity,
  mood: FaceSlightlySmiling,
  sleep: Moon,
  cravings: Cookie,
  gynecology: Stethoscope,
  notes: PencilLine,
};
