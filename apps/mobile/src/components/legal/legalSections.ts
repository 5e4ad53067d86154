import CloudCheck from "lucide-react-native/icons/cloud-check";
import Eye from "lucide-react-native/icons/eye";
import Globe from "lucide-react-native/icons/globe";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";

/** Each `key` has a `title` and a `body` in the `legal` namespace. */
export const SECTIONS_BY_DOCUMENT = {
  privacy: [
    { key: "privacy.account", icon: UserRound },
    { key: "privacy.records", icon: NotebookPen },
    { key: "privacy.phone", icon: Smartphone },
    { key: "privacy.partner", icon: Eye },
    { key: "privacy.services", icon: Globe },
    { key: "privacy.deletion", icon: Trash },
  ],
  terms: [
    { key: "terms.medical", icon: Stethoscope },
    { key: "terms.ownership", icon: NotebookPen },
    { key: "terms.consent", icon: HeartHandshake },
    { key: "terms.subscription", icon: Sparkles },
    { key: "terms.availability", icon: CloudCheck },
  ],
} as const;
