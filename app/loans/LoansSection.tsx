import { Page, type FrameProps } from '@/components/ui';

export function LoansSection({ frame }: { frame: FrameProps }) {
  return <Page {...frame}>{null}</Page>;
}
