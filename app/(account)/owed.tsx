export { OwedScreen as default } from '~/components/money/OwedScreen';
