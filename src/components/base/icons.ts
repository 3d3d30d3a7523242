import ArrowRight from '@lucide/icons/icons/arrow-right';
import BookOpen from '@lucide/icons/icons/book-open';
import Calculator from '@lucide/icons/icons/calculator';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import ClipboardPaste from '@lucide/icons/icons/clipboard-paste';
import Clock from '@lucide/icons/icons/clock';
import Copy from '@lucide/icons/icons/copy';
import Download from '@lucide/icons/icons/download';
import FilePlus from '@lucide/icons/icons/file-plus';
import Hospital from '@lucide/icons/icons/hospital';
import Info from '@lucide/icons/icons/info';
import Lock from '@lucide/icons/icons/lock';
import Megaphone from '@lucide/icons/icons/megaphone';
import OctagonX from '@lucide/icons/icons/octagon-x';
import Phone from '@lucide/icons/icons/phone';
import Plus from '@lucide/icons/icons/plus';
import Printer from '@lucide/icons/icons/printer';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Settings from '@lucide/icons/icons/settings';
import Share from '@lucide/icons/icons/share';
import SlidersVertical from '@lucide/icons/icons/sliders-vertical';
import Trash from '@lucide/icons/icons/trash';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';

export const ICONS = {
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
