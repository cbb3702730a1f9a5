export { BoardScreen as default } from '../ui/widgets/BoardScreen';
