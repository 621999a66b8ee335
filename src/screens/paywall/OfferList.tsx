import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CheckCircle } from '../../components/CheckCircle';
import { Column, Fill, Row } from '../../components/layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import type { Offer } from '../../platform/billingService';
import { radii } from '../../theme/tokens';

const OFFER_HEIGHT = 64;
const MONTHS_PER_YEAR = 12;

const OfferCard = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${OFFER_HEIGHT}px;
  padding: 8px 15px;
  border-radius: ${radii.card}px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'outline']};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-start;
  row-gap: 2px;
  column-gap: 8px;
`;

interface OfferListProps {
  offers: Offer[];
  selectedOffer: Offer;
  onSelect: (offer: Offer) => void;
}

export function OfferList({ offers, selectedOffer, onSelect }: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();

  function describeOffer({ period, price, currencyCode }: Offer): string {
    if (period === 'monthly') {
      return t('paywall.billedMonthly');
    }
    const pricePerMonth = price / MONTHS_PER_YEAR;
    const monthlyOffer = offers.find(offer => offer.period === 'monthly');
    const savingPercent = monthlyOffer ? (1 - pricePerMonth / monthlyOffer.price) * 100 : 0;
    return t(savingPercent >= 1 ? 'paywall.monthlyPriceWithSaving' : 'paywall.monthlyPrice', {
      price: formatPrice(pricePerMonth, currencyCode),
      saving: formatPercent(savingPercent),
    });
  }

  return (
    <Column $gap={8} role="radiogroup" aria-label={t('paywall.plans')}>
      {offers.map(offer => (
        <OfferCard
          key={offer.period}
          role="radio"
          aria-checked={offer === selectedOffer}
          $isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer)}
        >
          <CheckCircle isChecked={offer === selectedOffer} />
          <Fill>
            <WrappingRow>
              <AppText weight="600">{t(`paywall.period.${offer.period}`)}</AppText>
              {offer.trialDayCount > 0 && (
                <Badge label={t('paywall.trialBadge', { dayCount: offer.trialDayCount })} />
              )}
            </WrappingRow>
            <AppText variant="footnote" color="textSubtle">
              {describeOffer(offer)}
            </AppText>
          </Fill>
          <Column>
            <AppText weight="600" align="right" maxFontSizeMultiplier={1.4}>
              {formatPrice(offer.price, offer.currencyCode)}
            </AppText>
            <AppText
              variant="footnote"
              color="textSubtle"
              align="right"
              maxFontSizeMultiplier={1.4}
            >
              {t(`paywall.pricePeriod.${offer.period}`)}
            </AppText>
          </Column>
        </OfferCard>
      ))}
    </Column>
  );
}

export function OfferSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column $gap={8}>
        <SkeletonBlock $height={OFFER_HEIGHT} $radius={radii.card} />
        <SkeletonBlock $height={OFFER_HEIGHT} $radius={radii.card} />
      </Column>
    </Skeleton>
  );
}
