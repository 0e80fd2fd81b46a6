import { closeBanner, showBanner, usePhoneState, type Banner } from './phoneState';

function open({ id, onTap }: Banner) {
  closeBanner(id);
  onTap();
}

export function Banners() {
  return (
    <div role="log" aria-label="Notifications" className="banners">
      {usePhoneState().banners.map(banner => (
        <div key={banner.id}>
          <button className="notification" onClick={() => open(banner)}>
            <strong>{banner.title}</strong>
            {banner.body}
          </button>
          <button aria-label="Clear notification" onClick={() => closeBanner(banner.id)}>
            ×
          </button>
        </div>
      ))}
    </div>
  );
}

/** Choosing one shows it ahead of its time. */
export function ScheduledNotifications() {
  const { scheduled } = usePhoneState();
  const show = (id: string) => scheduled.filter(banner => banner.id === id).forEach(showBanner);
  return (
    <label>
      <h2>Scheduled notifications</h2>
      <select id="scheduled" value="" onChange={event => show(event.target.value)}>
        <option value="" label={`Show one of ${scheduled.length} now`} />
        {scheduled.map(({ id, time, title }) => (
          <option key={id} value={id} label={`${new Date(time).toLocaleString()} ${title}`} />
        ))}
      </select>
    </label>
  );
}
