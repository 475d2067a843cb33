- alias: Porch light at sunset
  triggers:
    - trigger: sun
      event: sunset
      offset: "-00:15:00"
  actions:
    - action: light.turn_on
      target:
        entity_id: light.porch
      data:
        brightness_pct: 60

- alias: Washing machine finished
  triggers:
    - trigger: numeric_state
      entity_id: sensor.washer_power
      below: 4
      for: { minutes: 3 }
  actions:
    - action: notify.household
      data:
        target: !secret kitchen_speaker
        message: >
          The washing finished at
          {{ now().strftime('%H:%M') }}.
