- id: b-52
  name: B-52
  sourceId: traditional
  tags: [Shot, Creamy, After dinner, Sweet]
  glass: Shot glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: coffee liqueur, amount: 15, unit: ml }
    - { name: Irish cream, amount: 15, unit: ml }
    - { name: Grand Marnier, amount: 15, unit: ml }
  steps:
    - Pour the coffee liqueur into the center of a shot glass, keeping the sides clean.
    - Touch an upturned spoon to the inside wall and let the Irish cream creep over it onto the first layer.
    - Wipe the spoon and add the Grand Marnier the same way, even more slowly.
  servingTip: Build it where it will be drunk, and serve it unlit, because a flaming shot can crack the glass or burn a lip.
  info: The stripes hold because each liqueur is less dense than the one below, so the order cannot change. Taken in one swallow, this 1970s shooter tastes like an orange and coffee truffle.
  illustrationSpec:
    colors: ['#E9A23E', '#E6CDA8', '#33190D']
    isLayered: true
    texture: creamy

- id: baby-guinness
  name: Baby Guinness
  sourceId: traditional
  tags: [Shot, Creamy, Sweet, After dinner]
  glass: Shot glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: coffee liqueur, amount: 30, unit: ml }
    - { name: Irish cream, amount: 7.5, unit: ml, note: Chilled }
  steps:
    - Fill a shot glass most of the way with the coffee liqueur.
    - Tip the Irish cream into a small spoon and lower it to the surface.
    - Let it slide off gradually, until it covers the top like the head on a pint.
  servingTip: Bring out a tray of them on St. Patrick's Day, or in place of dessert.
  info: This Irish pub favorite contains no stout and only looks like a tiny glass of it. A thick, sweet coffee liqueur supports the cream best, while drier craft ones may let it sink.
  illustrationSpec:
    colors: ['#35190D', '#1A0C06']
    texture: clear
    topping: cream
    toppingColor: '#EAD5B2'

- id: green-tea-shot
  name: Green Tea Shot
  sourceId: traditional
  tags: [Shot, Fruity, Sour]
  glass: Shot glass
  servings: 2
  prepMinutes: 3
  ingredients:
    - { name: Irish whiskey, amount: 30, unit: ml }
    - { name: peach schnapps, amount: 30, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: lemon-lime soda, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Shake the whiskey, peach schnapps, lime juice and simple syrup with ice for 10 seconds, until frothy.
    - Strain into tall shot glasses, going back and forth so that each gets some of the foam.
    - Finish each with a splash of the lemon-lime soda.
  servingTip: Choose it for a birthday toast when half the group dislikes straight liquor.
  info: It is named for its pale green-gold color and has no tea in it. Bars use sour mix, for which lime and syrup are a fresher stand-in. With vodka instead of whiskey it becomes a White Tea Shot.
  illustrationSpec:
    colors: ['#EEF0B0', '#D3D97A']
    texture: cloudy

- id: pickleback
  name: Pickleback
  sourceId: traditional
  tags: [Shot, Savory, Modern classic]
  glass: Shot glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: whiskey, amount: 37.5, unit: ml, note: Irish or bourbon }
    - { name: pickle brine, amount: 30, unit: ml, note: Cold }
  steps:
    - Pour the whiskey into one shot glass.
    - Pour the pickle brine into a second through a small sieve, to catch the dill and seeds.
    - Drink the whiskey, then the brine straight after, before you take a breath.
  servingTip: Eat the pickles from the jar with a cheeseburger afterward.
  info: The name caught on at Brooklyn's Bushwick Country Club in 2006. Salt and acid erase the burn at once and leave a savory aftertaste, but only with brine from dill pickles, not sweet ones.
  illustrationSpec:
    colors: ['#E8B056', '#C47C28']
    texture: clear

- id: springbokkie
  name: Springbokkie
  aliases: [Springbok Shot]
  sourceId: traditional
  tags: [Shot, Creamy, Regional, Sweet]
  glass: Shot glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: green crème de menthe, amount: 22.5, unit: ml }
    - { name: marula cream liqueur, amount: 15, unit: ml, note: Chilled }
  steps:
    - Measure the crème de menthe into a cold shot glass.
    - Tilt the glass and dribble the marula cream liqueur down its side.
    - Ease it upright as it fills, so that the line between the two stays sharp.
  servingTip: Line them up before kickoff and hand them out at the first try.
  info: The layers copy the green and gold jersey of the Springboks, South Africa's rugby team. It tastes like a peppermint toffee, and Irish cream will do if you cannot find Amarula.
  illustrationSpec:
    colors: ['#E6C99A', '#14994F']
    isLayered: true
    texture: creamy

- id: bandera
  name: Bandera
  aliases: [Banderita]
  sourceId: traditional
  tags: [Shot, Regional, Savory, Spicy]
  glass: Small glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tequila, amount: 45, unit: ml, note: Blanco }
    - { name: lime juice, amount: 37.5, unit: ml }
    - { name: tomato juice, amount: 30, unit: ml, note: Chilled }
    - { name: orange juice, amount: 15, unit: ml }
    - { name: hot sauce, amount: 2, unit: dash }
    - { name: salt, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Make the sangrita by stirring the tomato juice, orange juice and hot sauce with a pinch of salt and a small splash of the lime juice.
    - Set out three small glasses in a row for each person.
    - Pour the remaining lime juice into the first, the tequila into the second and the sangrita into the third, with the lime wedge on its rim.
    - Take a small sip from each in turn, and go around again.
  servingTip: Make it last through a conversation, with pork rinds or spiced peanuts, instead of knocking it back.
  info: Bandera means flag, and the three glasses show Mexico's green, white and red. Many cantinas make sangrita with tomato, as here, though the older Jalisco style relies on sour orange and chili.
  illustrationSpec:
    colors: ['#EE6038', '#CC2F20']
    texture: cloudy
    garnishes: [lime-wedge]

- id: washington-apple
  name: Washington Apple
  sourceId: traditional
  tags: [Shot, Fruity, Fall]
  glass: Shot glass
  servings: 2
  prepMinutes: 3
  ingredients:
    - { name: Canadian whisky, amount: 30, unit: ml }
    - { name: sour apple liqueur, amount: 30, unit: ml }
    - { name: cranberry juice, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: apple, amount: 2, unit: slice, note: 'Thin, to garnish', isOptional: true }
  steps:
    - Pour the whisky and sour apple liqueur into a shaker, then the cranberry juice, which turns the green to red.
    - Shake with ice for 8 seconds and strain into tall shot glasses.
    - Notch an apple slice onto each, to bite afterward.
  servingTip: Pass them around at a fall bonfire, or pour the whole batch into one martini glass to sip.
  info: Cranberry supplies the tannic snap of apple skin, so the shot tastes surprisingly like the fruit. Crown Royal is the usual whisky, and any soft blend stays in the background as it should.
  illustrationSpec:
    colors: ['#E4605A', '#B82637']
    texture: clear
    garnishes: [apple]

- id: mad-dog
  name: Mad Dog
  aliases: [Wściekły Pies]
  sourceId: traditional
  tags: [Shot, Spicy, Berry, Regional]
  glass: Shot glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: vodka, amount: 30, unit: ml, note: From the freezer }
    - { name: raspberry syrup, amount: 15, unit: ml }
    - { name: hot sauce, amount: 1, unit: dash, note: Tabasco is usual }
  steps:
    - Pour the cold vodka into a shot glass.
    - Run the raspberry syrup down the inside in a thin thread, so that it slips underneath.
    - Drip the hot sauce into the middle, where it will hang between the two layers.
  servingTip: Take it in a single swallow, so that the syrup arrives right behind the heat.
  info: Poland's best-known shot is white over red, like the national flag. It goes from cold to sweet to a slow burn, and the thick raspberry syrup sold for tea in Polish groceries layers best.
  illustrationSpec:
    colors: ['#F7F8F8', '#F6EDEE', '#C4163C']
    isLayered: true
    texture: clear
