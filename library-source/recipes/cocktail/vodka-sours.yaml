- id: cosmopolitan
  name: Cosmopolitan
  aliases: [Cosmo]
  sourceId: iba
  tags: [Modern classic, Sour, Citrus, Berry]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: citrus vodka, amount: 40, unit: ml }
    - { name: cranberry juice, amount: 30, unit: ml, note: The sweetened kind }
    - { name: Cointreau, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Leave some ice in a martini glass to chill it while you measure.
    - Shake the vodka, cranberry juice, Cointreau and lime juice with more ice for 12 seconds.
    - Empty the glass and fine-strain the drink into it. Look for a misty pink rather than red.
    - Twist the lemon peel over the surface and hook it on the rim.
  servingTip: Serve it very cold as the party starts, with goat cheese toasts or smoked salmon.
  info: Toby Cecchini fixed the modern recipe at the Odeon in New York in 1988, a decade before television made it famous. Made properly it is a tart citrus drink, and too much cranberry is what turns it flat and sweet.
  illustrationSpec:
    colors: ['#F9A0B2', '#E9527A']
    texture: cloudy
    garnishes: [lemon-twist]

- id: lemon-drop-martini
  name: Lemon Drop Martini
  aliases: [Lemon Drop]
  sourceId: iba
  tags: [Modern classic, Sour, Citrus]
  glass: Martini
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: citrus vodka, amount: 30, unit: ml }
    - { name: triple sec, amount: 20, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: sugar, unit: to_taste, note: For the rim }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Wet the rim of a small martini glass with a fingertip of the lemon juice and turn it in a saucer of sugar.
    - Freeze the glass for 5 minutes, so that the sugar sets into a crust and does not run down the stem.
    - Shake the vodka, triple sec and lemon juice with ice for 10 seconds.
    - Strain into the frosted glass and add the lemon wheel.
  servingTip: Small and bright, it can follow a rich dinner with a piece of shortbread in place of dessert.
  info: This 1970s San Francisco drink is named for the hard candy, and the sugared rim is part of its balance. With plain vodka, drop a strip of lemon peel into the shaker to make up the aroma.
  illustrationSpec:
    colors: ['#FDF9CC', '#F8EB86']
    texture: cloudy
    rim: sugar
    garnishes: [lemon-wheel]

- id: french-martini
  name: French Martini
  sourceId: iba
  tags: [Modern classic, Fruity, Berry, Sweet]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: raspberry liqueur, amount: 15, unit: ml }
    - { name: pineapple juice, amount: 15, unit: ml, note: Fresh foams best }
    - { name: ice, unit: to_taste }
    - { name: raspberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the vodka, raspberry liqueur and pineapple juice in a shaker with large, hard ice.
    - Shake with real force for 15 seconds, since there is only a little juice to make the foam.
    - Strain quickly into a chilled glass, before the froth settles in the shaker, and garnish with the raspberries on a pick.
  servingTip: A square of dark chocolate on the side brings out the raspberry.
  info: The only French thing about it is Chambord, the black raspberry liqueur it is usually made with. This version is fairly strong and dry; many bars triple the pineapple for a softer, frothier drink.
  illustrationSpec:
    colors: ['#E5899A', '#B94468']
    texture: cloudy
    topping: foam
    toppingColor: '#FAE0E2'
    garnishes: [raspberry]

- id: spicy-fifty
  name: Spicy Fifty
  sourceId: iba
  tags: [Modern classic, Sour, Spicy, Floral]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vanilla vodka, amount: 50, unit: ml }
    - { name: elderflower cordial, amount: 15, unit: ml }
    - { name: red chili, amount: 2, unit: slice, note: 'Thin, with the tip saved to garnish' }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: honey syrup, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Drop the chili slices into a shaker with the vodka, cordial, lime juice and honey syrup. Wash the chili from your fingers.
    - Add ice and shake for 12 seconds. The cubes bruise the chili enough, so there is no need to muddle.
    - Strain through a fine sieve into a cold coupe, or the heat will keep building in the glass.
    - Slit the chili tip and fix it to the rim, away from where you will sip.
  servingTip: Serve it ahead of a Thai meal, or with crisp spring rolls.
  info: Salvatore Calabrese created this for his bar at Fifty St. James in London. Vanilla, honey and elderflower arrive first, and the chili shows up only as warmth after you swallow.
  illustrationSpec:
    colors: ['#FAF3CE', '#EEDF9A']
    texture: cloudy
    garnishes: [chili]

- id: porn-star-martini
  name: Porn Star Martini
  aliases: [Pornstar Martini, Passion Fruit Martini]
  sourceId: traditional
  tags: [Modern classic, Tropical, Sour, Fruity]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vanilla vodka, amount: 45, unit: ml }
    - { name: passion fruit purée, amount: 37.5, unit: ml, note: Unsweetened }
    - { name: passion fruit liqueur, amount: 15, unit: ml }
    - { name: vanilla syrup, amount: 15, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: sparkling wine, amount: 60, unit: ml, note: 'Chilled, served on the side' }
    - { name: ice, unit: to_taste }
    - { name: passion fruit, amount: 0.5, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Combine the vodka, passion fruit purée, passion fruit liqueur, vanilla syrup and lime juice in a shaker.
    - Fill with ice and shake for 20 seconds, until the purée has whipped up thick.
    - Fine-strain into a chilled coupe and lower the passion fruit onto the foam, cut side up, so that it floats.
    - Pour the sparkling wine into a shot glass and stand it alongside.
  servingTip: Eat the fruit with a teaspoon, then alternate sips of cocktail and wine rather than tipping one into the other.
  info: Douglas Ankrah invented it in London in the early 2000s, and it became one of Britain's most ordered cocktails. It tastes like passion fruit over vanilla custard. If your purée is sweetened, halve the syrup.
  illustrationSpec:
    colors: ['#FDC650', '#F79A2B']
    texture: cloudy
    topping: foam
    toppingColor: '#FFEFC6'
    garnishes: [passion-fruit]

- id: appletini
  name: Appletini
  aliases: [Apple Martini]
  sourceId: traditional
  tags: [Fruity, Sour, Modern classic]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: sour apple liqueur, amount: 30, unit: ml }
    - { name: apple juice, amount: 22.5, unit: ml, note: Clear }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: green apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Cut a thin slice of green apple and swish it through the lemon juice so that it stays white.
    - Tip that lemon juice into a shaker with the vodka, sour apple liqueur and apple juice.
    - Shake with ice for 10 seconds and strain into a cold martini glass.
    - Notch the apple slice and stand it on the rim.
  servingTip: Sharp cheddar flatters it just as it does a real apple, and the color earns it a place at Halloween.
  info: The neon green hit of 1990s Los Angeles was often little more than vodka and schnapps. Real apple juice and a squeeze of lemon keep the color while moving the flavor from candy toward Granny Smith.
  illustrationSpec:
    colors: ['#D0F08A', '#8FD444']
    texture: clear
    garnishes: [green-apple]

- id: lychee-martini
  name: Lychee Martini
  aliases: [Lycheetini]
  sourceId: traditional
  tags: [Floral, Fruity, Modern classic]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: lychees, amount: 60, unit: g, note: 'Canned, still wet with their syrup' }
    - { name: lychee liqueur, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Set the best-looking lychee aside and muddle the others in a shaker until they have given up their juice.
    - Add the vodka, lychee liqueur, lime juice and ice, and shake for 15 seconds.
    - Strain through a fine sieve into a chilled martini glass, pressing lightly on the pulp. It should look pearly.
    - Spear the saved lychee on a pick, slip it into the drink and add the lime twist.
  servingTip: Its perfume goes well with sushi, steamed dumplings and other delicate food.
  info: Lychee tastes of roses and grapes, and a small amount of lime keeps that from cloying. Without the liqueur, use the same amount of syrup from the can and a little more vodka.
  illustrationSpec:
    colors: ['#FDF6F0', '#F5E2DC']
    texture: cloudy
    garnishes: [lime-twist, lychee]

- id: kamikaze
  name: Kamikaze
  sourceId: traditional
  tags: [Sour, Citrus, Classic]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: triple sec, amount: 30, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml, note: Freshly squeezed }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Fill a shaker to the top with ice and pour the vodka, triple sec and lime juice over it.
    - Shake for 15 seconds. This drink is all about being cold, so do not stop early.
    - Strain into a chilled glass, letting a few flecks of ice through, and garnish with the lime wedge.
  servingTip: For a round of shots, strain the same quantity into three shot glasses.
  info: Best known as a disco-era shooter, it is also a clean, bracing sour and a forerunner of the Cosmopolitan. Vodka adds little flavor of its own, so the quality of the triple sec decides how good it is.
  illustrationSpec:
    colors: ['#F3F8E2', '#DCECB8']
    texture: cloudy
    garnishes: [lime-wedge]

- id: caipiroska
  name: Caipiroska
  aliases: [Caipivodka]
  sourceId: traditional
  tags: [Sour, Citrus, Refreshing, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 60, unit: ml }
    - { name: lime, amount: 60, unit: g, note: Cut into chunks }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Muddle the lime chunks with the sugar in a shaker for 15 seconds, until the sugar has turned to a fragrant slurry.
    - Add the vodka and a glassful of crushed ice, and shake for 5 seconds.
    - Tip everything, fruit included, into a rocks glass.
    - Heap a little more crushed ice on top and push in a short straw.
  servingTip: Serve it in the heat of the day with a basket of warm pão de queijo.
  info: Swapping the Caipirinha's cachaça for vodka leaves the pure taste of lime juice and peel. Brazilian beach bars offer it with almost any fruit, and kiwi, strawberry or passion fruit can be muddled right in.
  illustrationSpec:
    colors: ['#F2F9E0', '#D4EBAA']
    texture: cloudy
    ice: crushed
    inclusions: [lime]
    effects: [straw]

- id: dawa
  name: Dawa
  sourceId: traditional
  tags: [Regional, Sour, Citrus, Refreshing]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 60, unit: ml }
    - { name: lime, amount: 60, unit: g, note: Quartered }
    - { name: honey, amount: 1, unit: tbsp, note: Thick }
    - { name: brown sugar, amount: 1, unit: tsp }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Press the lime quarters and brown sugar together in a rocks glass, just until the fruit is flattened.
    - Stir in the vodka and about half of the honey, then fill the glass with crushed ice.
    - Twirl the rest of the honey onto a wooden stick or honey dipper and plunge it to the bottom.
    - Churn for 10 seconds and leave the stick in the glass.
  servingTip: Drink it at sunset, working the stick against the limes for more sourness or stirring it for more honey.
  info: Kenya's favorite sundowner was made famous by the Carnivore restaurant in Nairobi and owes its method to the Caipirinha. The name is Swahili for medicine, which is strictly a joke.
  illustrationSpec:
    colors: ['#F4F2C8', '#E5C462']
    texture: cloudy
    ice: crushed
    inclusions: [lime]

- id: watermelon-martini
  name: Watermelon Martini
  sourceId: traditional
  tags: [Fruity, Summer, Refreshing]
  glass: Martini
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: vodka, amount: 52.5, unit: ml }
    - { name: watermelon, amount: 120, unit: g, note: 'Cold, cubed' }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: simple syrup, amount: 2, unit: tsp }
    - { name: salt, unit: to_taste, note: A few grains, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: watermelon, amount: 1, unit: slice, note: 'Small, to garnish', isOptional: true }
  steps:
    - Mash the watermelon cubes in a shaker with the salt until they are almost all liquid.
    - Add the vodka, lime juice, syrup and ice, and shake for only 8 seconds, as the fruit brings plenty of water.
    - Strain through a fine sieve into a chilled martini glass, tapping the sieve when it clogs.
    - Cut a slit in the watermelon slice and fit it over the rim.
  servingTip: Serve it before the juice has time to settle, with cubes of feta and torn mint.
  info: Fresh fruit martinis like this one swept London bars in the 1990s. Take the flesh from the heart of the melon, where it is sweetest, and go lightly with the lime, which easily covers its flavor.
  illustrationSpec:
    colors: ['#FCA0A0', '#F25C6C']
    texture: cloudy
    garnishes: [watermelon]
