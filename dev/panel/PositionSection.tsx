import { useStore } from 'zustand';
import type { SectionProps } from './sectionProps';

export function PositionSection({ controls: { phone } }: SectionProps) {
  const { lat, lng } = useStore(phone, ({ position }) => position);
  function move(form: FormData) {
    const [typedLat = NaN, typedLng = NaN] = String(form.get('position')).split(',').map(Number);
    if (Math.abs(typedLat) <= 90 && Math.abs(typedLng) <= 180)
      phone.setState({ position: { lat: typedLat, lng: typedLng } });
  }
  return (
    <form action={move}>
      <section>
        <h2>Position</h2>
        <input
          key={`${lat},${lng}`}
          name="position"
          aria-label="Latitude, longitude"
          defaultValue={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        />
        <button>Move</button>
      </section>
    </form>
  );
}
