/** The weather service's wind chill and heat index, for when no station has reported them. */

/** The regression runs too high in very dry air, and too low in very humid air. */
function heatAdjustment(t: number, humidity: number): number {
  if (humidity < 13 && t <= 112) {
    return ((humidity - 13) / 4) * Math.sqrt(1 - Math.abs(t - 95) / 17);
  }
  return humidity > 85 && t <= 87 ? ((humidity - 85) / 10) * ((87 - t) / 5) : 0;
}

function heatIndex(t: number, humidity: number): number {
  const simple = 1.1 * t - 10.3 + 0.047 * humidity;
  if ((simple + t) / 2 < 80) return simple;
  return (
    -42.379 +
    t * (2.04901523 - 0.00683783 * t) +
    humidity * (10.14333127 - 0.22475541 * t + 0.00122874 * t ** 2) +
    humidity ** 2 * (-0.05481717 + 0.00085282 * t - 0.00000199 * t ** 2) +
    heatAdjustment(t, humidity)
  );
}

export function feelsLike(temp: number, humidity: number | null, wind: number | null): number {
  if (temp >= 80 && humidity !== null) return heatIndex(temp, humidity);
  if (temp > 50 || wind === null || wind <= 3) return temp;
  return 35.74 + 0.6215 * temp + (0.4275 * temp - 35.75) * wind ** 0.16;
}
