# Has two errors and a warning
currency:
  name: Emerald
  symbol: "$"
   decimals: 2
  starting-balance: 100
payday:
  enabled: true
  time: 21:45
  amount: 25
messages:
  welcome: '&aWelcome back'
  no-funds: 'You don't have enough'
  paid: '&7You received %amount%'
