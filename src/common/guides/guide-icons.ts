import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import Bandage from 'lucide-react-native/icons/bandage';
import Bed from 'lucide-react-native/icons/bed';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Bug from 'lucide-react-native/icons/bug';
import Cable from 'lucide-react-native/icons/cable';
import Candy from 'lucide-react-native/icons/candy';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Compass from 'lucide-react-native/icons/compass';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hand from 'lucide-react-native/icons/hand';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import Skull from 'lucide-react-native/icons/skull';
import Smile from 'lucide-react-native/icons/smile';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Tent from 'lucide-react-native/icons/tent';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Utensils from 'lucide-react-native/icons/utensils';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import Worm from 'lucide-react-native/icons/worm';
import Zap from 'lucide-react-native/icons/zap';

import type { GuideIconName } from '../../content/guide-icon-names';
import type { IconComponent } from '../../ui/icon';

export const GUIDE_ICONS: Record<GuideIconName, IconComponent> = {
  activity: Activity,
  baby: Baby,
  backpack: Backpack,
  bandage: Bandage,
  bed: Bed,
  bone: Bone,
  brain: Brain,
  bug: Bug,
  cable: Cable,
  candy: Candy,
  'clipboard-check': ClipboardCheck,
  'cloud-lightning': CloudLightning,
  compass: Compass,
  droplet: Droplet,
  droplets: Droplets,
  eye: Eye,
  fish: Fish,
  flame: Flame,
  footprints: Footprints,
  'glass-water': GlassWater,
  hand: Hand,
  'heart-crack': HeartCrack,
  'heart-pulse': HeartPulse,
  hourglass: Hourglass,
  leaf: Leaf,
  megaphone: Megaphone,
  'mountain-snow': MountainSnow,
  'paw-print': PawPrint,
  'person-standing': PersonStanding,
  pill: Pill,
  plane: Plane,
  ship: Ship,
  skull: Skull,
  smile: Smile,
  snowflake: Snowflake,
  sun: Sun,
  syringe: Syringe,
  tent: Tent,
  thermometer: Thermometer,
  'thermometer-snowflake': ThermometerSnowflake,
  'thermometer-sun': ThermometerSun,
  utensils: Utensils,
  waves: Waves,
  wind: Wind,
  worm: Worm,
  zap: Zap,
};
