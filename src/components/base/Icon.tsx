import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Hospital from 'lucide-react-native/icons/hospital';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

const ICONS = {
  add: Plus,
  adjust: SlidersVertical,
  ads: Megaphone,
  alert: TriangleAlert,
  back: ChevronLeft,
  blank: FilePlus,
  calculate: Calculator,
  call: Phone,
  check: Check,
  clock: Clock,
  collapse: ChevronUp,
  copy: Copy,
  delete: Trash,
  error: CircleAlert,
  expand: ChevronDown,
  forward: ChevronRight,
  import: Download,
  info: Info,
  institution: Hospital,
  next: ArrowRight,
  options: Settings,
  paste: ClipboardPaste,
  print: Printer,
  privacy: Lock,
  protocols: ClipboardList,
  references: BookOpen,
  reset: RotateCcw,
  share: Share,
  stop: OctagonX,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside an icon carry its meaning. */
export const Icon = memo(function Icon({ name, color = 'muted', size = 18 }: Props): ReactNode {
  const { colors } = useTheme();
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
});
