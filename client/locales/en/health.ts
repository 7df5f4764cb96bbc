export const health = {
  lead: {
    label: 'Remind me',
    atTheTime: 'At the time',
    minutes_one: '{{count}} min before',
    minutes_other: '{{count}} min before',
    hours_one: '{{count}} hour before',
    hours_other: '{{count}} hours before',
    days_one: '{{count}} day before',
    days_other: '{{count}} days before',
    weeks_one: '{{count}} week before',
    weeks_other: '{{count}} weeks before',
  },
  routes: {
    oral: 'By mouth',
    intramuscular: 'Intramuscular',
    intravenous: 'Intravenous',
    skin: 'On the skin',
    eye: 'In the eye',
    inhaled: 'Inhaled',
    other: 'Other route',
  },
};
