- id: carajillo
  name: Carajillo
  sourceId: traditional
  tags: [Spiked, Iced, Espresso, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 45, unit: ml, note: Freshly pulled }
    - { name: Licor 43, amount: 45, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: coffee beans, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Fill a shaker with ice and pour in the Licor 43, then the hot espresso.
    - Close it at once and shake hard for 12 seconds to build a thick foam.
    - Strain over fresh ice in a rocks glass and drop the coffee beans on top.
  servingTip: Bring it out for the sobremesa, the long talk at the table after the plates are cleared.
  info: In Spain a carajillo is hot coffee with brandy, but Mexico's is cold and scented with vanilla and citrus liqueur. This one is shakeado; for a puesto, float the espresso on the liqueur over ice.
  illustrationSpec:
    colors: ['#A4642A', '#55290F']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#E2BE88'
    garnishes: [coffee-beans]

- id: caffe-corretto
  name: Caffè Corretto
  sourceId: traditional
  tags: [Spiked, Espresso, Hot, After dinner]
  glass: Espresso cup
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: grappa, amount: 10, unit: ml }
    - { name: sugar, amount: 0.5, unit: tsp, isOptional: true }
  steps:
    - Pull the espresso into a very warm cup, since the spirit will cool it, and stir in the sugar.
    - Add most of the grappa and drink while the fumes are rising.
    - Swirl the last drops of grappa around the empty cup to collect the crema and sugar, and drink that too.
  servingTip: It closes a heavy winter meal, particularly one that involved polenta.
  info: The coffee is said to be corrected, and sambuca or brandy can do the correcting too. Rinsing the cup at the end is a custom of the Veneto, where it is called the resentin.
  illustrationSpec:
    colors: ['#62341A', '#2E160A']
    texture: cloudy
    topping: crema
    effects: [steam]

- id: spanish-coffee
  name: Spanish Coffee
  sourceId: traditional
  tags: [Spiked, Hot, After dinner, Winter]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: coffee, amount: 105, unit: ml, note: Hot }
    - { name: coffee liqueur, amount: 45, unit: ml }
    - { name: overproof rum, amount: 22.5, unit: ml }
    - { name: triple sec, amount: 7.5, unit: ml }
    - { name: heavy cream, amount: 30, unit: ml, note: Lightly whipped }
    - { name: sugar, amount: 2, unit: tsp, note: For the rim }
    - { name: nutmeg, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Wet the rim of a tempered stemmed glass and coat it in the sugar. Add the rum and triple sec, then cap the bottles and move them well away.
    - With sleeves and hair back and a pan lid at hand, light the rum with a long match. Flame only one glass at a time.
    - Hold the stem and turn the glass at a slight tilt for about 20 seconds, until the sugar bubbles and browns.
    - Set it down and smother the flame with the lid. Once it is out, add the coffee and the coffee liqueur.
    - Float the cream, grate nutmeg over it and let the rim cool for 2 minutes, since hot sugar burns lips.
  servingTip: Turn the glass as you drink, to get a bit of the caramel crust with every sip.
  info: Despite the name, this flaming version is the specialty of Huber's in Portland, Oregon. Alcohol flames are hard to see and ordinary glass can shatter, so if in doubt, skip the fire and use dark rum.
  illustrationSpec:
    colors: ['#562A13', '#261007']
    texture: clear
    topping: cream
    dusting: nutmeg
    rim: sugar
    effects: [steam]

- id: mexican-coffee
  name: Mexican Coffee
  sourceId: traditional
  tags: [Spiked, Hot, Spiced, After dinner]
  glass: Glass mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: coffee, amount: 180, unit: ml, note: Hot }
    - { name: tequila, amount: 30, unit: ml, note: Reposado if possible }
    - { name: coffee liqueur, amount: 22.5, unit: ml }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Pour the coffee over the cinnamon stick in a warmed mug, cover and leave for 3 minutes.
    - Add the tequila and coffee liqueur and stir with the stick.
    - Spoon the whipped cream around the stick and dust it with ground cinnamon.
  servingTip: Put out churros or a wedge of flan with it.
  info: Heat magnifies tequila's peppery side, so a barrel-rested reposado sits more comfortably here than a blanco. The liqueur supplies all the sugar that most people need.
  illustrationSpec:
    colors: ['#633318', '#2D1409']
    texture: clear
    topping: whipped-cream
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: irish-cream-coffee
  name: Irish Cream Coffee
  aliases: [Baileys Coffee]
  sourceId: traditional
  tags: [Spiked, Hot, Creamy, Brunch, Holiday]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: coffee, amount: 165, unit: ml, note: Freshly brewed }
    - { name: Irish cream, amount: 50, unit: ml, note: At room temperature }
    - { name: whipped cream, amount: 20, unit: g, note: To top, isOptional: true }
    - { name: milk chocolate, unit: to_taste, note: 'Shaved, to garnish', isOptional: true }
  steps:
    - Pour the Irish cream into a warmed glass.
    - Add the coffee in a slow stream while stirring, so that the liqueur heats gradually and stays smooth.
    - Top with the whipped cream and curls of the chocolate.
  servingTip: This is one for a holiday morning when nobody has to drive anywhere.
  info: The liqueur is cream, sugar and whiskey in one bottle, which makes this softer and easier than a true Irish coffee. Very acidic or long-stewed coffee can curdle it, so brew a fresh, darker roast.
  illustrationSpec:
    colors: ['#C39868', '#97653A']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    effects: [steam]

- id: pharisaer
  name: Pharisäer
  aliases: [Pharisee Coffee]
  sourceId: traditional
  tags: [Spiked, Regional, Hot, Winter]
  glass: Mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: coffee, amount: 150, unit: ml, note: 'Hot, strong' }
    - { name: dark rum, amount: 40, unit: ml }
    - { name: heavy cream, amount: 50, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tsp }
  steps:
    - Whip the cream until stiff.
    - Dissolve the sugar in the coffee in a tall, warm cup, then add the rum.
    - Spread the cream right to the edges, sealing the surface so that no smell of rum escapes.
  servingTip: Sip it through the cream; by North Frisian custom, whoever stirs buys the next round.
  info: The story goes that guests at a christening on Nordstrand hid their rum from a strict pastor under cream. When he was handed the wrong cup, he called them all Pharisees.
  illustrationSpec:
    colors: ['#5D2E15', '#2A1208']
    texture: clear
    topping: whipped-cream
    effects: [steam]

- id: barraquito
  name: Barraquito
  aliases: [Zaperoco]
  sourceId: traditional
  tags: [Spiked, Regional, Espresso, Sweet, Hot]
  glass: Small glass
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: Licor 43, amount: 20, unit: ml }
    - { name: sweetened condensed milk, amount: 22.5, unit: ml }
    - { name: milk, amount: 60, unit: ml }
    - { name: lemon peel, amount: 1, unit: piece, note: Small strip }
    - { name: ground cinnamon, unit: to_taste, note: For dusting }
  steps:
    - Lay the condensed milk in the bottom of a narrow heatproof glass and trickle the Licor 43 onto it.
    - Froth the milk to 60°C (140°F) and ease it in over the back of a spoon, foam and all.
    - Pour the hot espresso very slowly through the foam, so that it stops above the milk.
    - Pinch the lemon peel over the glass, set it on top and dust with cinnamon.
  servingTip: Count the stripes, then stir them all together, lemon peel included.
  info: Tenerife's layered coffee tastes of vanilla, lemon and cinnamon, much like a Spanish custard. Each liquid is lighter than the one beneath it, so a slow hand is the only trick.
  illustrationSpec:
    colors: ['#6A3A1A', '#E9D5B5', '#EDB32E', '#F8ECCB']
    isLayered: true
    texture: creamy
    topping: foam
    dusting: cinnamon
    garnishes: [lemon-twist]
    effects: [steam]

- id: cafe-brulot
  name: Café Brûlot
  aliases: [Café Brûlot Diabolique]
  sourceId: traditional
  tags: [Spiked, Spiced, Hot, After dinner, Holiday]
  glass: Teacup
  servings: 6
  prepMinutes: 15
  ingredients:
    - { name: coffee, amount: 600, unit: ml, note: 'Hot, strong' }
    - { name: brandy, amount: 120, unit: ml }
    - { name: orange liqueur, amount: 45, unit: ml }
    - { name: orange peel, amount: 1, unit: piece, note: Cut in a long spiral }
    - { name: lemon peel, amount: 1, unit: piece, note: Cut in a long spiral }
    - { name: cloves, amount: 8, unit: piece }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: sugar, amount: 2, unit: tbsp }
  steps:
    - Stud the orange peel with the cloves and put it in a wide, deep pan with the lemon peel, cinnamon and sugar. Press to release the oils.
    - Add the brandy and orange liqueur away from the stove, then warm over low heat for 1 minute.
    - Move the pan to a trivet with nothing above it and a lid nearby. Stand back and light it with a long match.
    - Stir with a long metal ladle for 30 seconds, until the peel singes, then cover to put out the flames.
    - Pour in the coffee and ladle into small cups.
  servingTip: Dim the lights before you strike the match, and serve it with bread pudding.
  info: Antoine's in New Orleans has ended dinners with this since the late 1800s. The fire toasts the peel and spices but leaves most of the alcohol. Flame no more than six servings at once, and never pour from a bottle toward a flame or a hot pan.
  illustrationSpec:
    colors: ['#73381A', '#38170A']
    texture: clear
    garnishes: [orange-twist, cinnamon-stick]
    effects: [steam]

- id: amaretto-coffee
  name: Amaretto Coffee
  aliases: [Café Amaretto]
  sourceId: traditional
  tags: [Spiked, Nutty, Hot, Dessert]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: coffee, amount: 165, unit: ml, note: Hot }
    - { name: amaretto, amount: 37.5, unit: ml }
    - { name: heavy cream, amount: 45, unit: ml, note: Cold }
    - {
        name: almonds,
        amount: 1,
        unit: tsp,
        note: 'Sliced and toasted, to garnish',
        isOptional: true,
      }
  steps:
    - Whisk the cream with a splash of the amaretto for about 1 minute, until the whisk leaves tracks.
    - Stir the rest of the amaretto into the coffee in a warm glass.
    - Pour the cream over a spoon held at the surface, and lay the almonds on it.
  servingTip: It rounds off an Italian dinner, with a poached pear or a few crisp amaretti.
  info: Amaretto's marzipan sweetness means there is no need for sugar, and it makes the coffee dense enough to carry the cream. For a drier cup, swap a third of it for brandy.
  illustrationSpec:
    colors: ['#6E3818', '#34170A']
    texture: clear
    topping: cream
    dusting: nuts
    effects: [steam]

- id: cafe-asiatico
  name: Café Asiático
  sourceId: traditional
  tags: [Spiked, Regional, Espresso, Sweet, Hot]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: brandy, amount: 22.5, unit: ml, note: Spanish if possible }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
    - { name: Licor 43, amount: 7.5, unit: ml }
    - { name: lemon peel, amount: 1, unit: piece, note: Small strip }
    - { name: coffee beans, amount: 2, unit: piece, isOptional: true }
    - { name: ground cinnamon, unit: to_taste, note: For dusting }
  steps:
    - Put the brandy, Licor 43, lemon peel and coffee beans in a small pitcher and warm it in a bowl of hot tap water for 2 minutes.
    - Spoon the condensed milk into a thick stemmed glass and pour the warm spirits over it, with the peel and beans.
    - Add the espresso slowly and finish with cinnamon.
    - Stir thoroughly at the table.
  servingTip: On the Murcian coast it follows a lunch of caldero, the fishermen's rice.
  info: For all its name, the asiático belongs to Cartagena in southeastern Spain, where it has a heavy glass of its own. Brandy leads, which makes it a stronger and darker relative of the barraquito.
  illustrationSpec:
    colors: ['#4C2510', '#B06A26', '#F6E6C0']
    isLayered: true
    texture: creamy
    topping: crema
    dusting: cinnamon
    garnishes: [lemon-twist, coffee-beans]
    effects: [steam]

- id: rudesheimer-kaffee
  name: Rüdesheimer Kaffee
  aliases: [Rüdesheim Coffee]
  sourceId: traditional
  tags: [Spiked, Regional, Hot, Dessert, Winter]
  glass: Mug
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: coffee, amount: 150, unit: ml, note: Hot }
    - { name: brandy, amount: 40, unit: ml, note: German if possible }
    - { name: whipped cream, amount: 35, unit: g }
    - { name: sugar cube, amount: 12, unit: g }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
    - { name: dark chocolate, amount: 5, unit: g, note: Grated }
  steps:
    - Fold the vanilla into the whipped cream.
    - Put the sugar cubes and brandy in a well-warmed flameproof cup on a clear counter, and put the bottle away.
    - Light the brandy with a long match and stir with a long spoon for 45 seconds, keeping your face and hand clear, until the sugar crumbles.
    - Cover with a saucer to put out the flame, then pour in the coffee.
    - Heap on the cream and cover it with the chocolate. Check that the rim has cooled before you drink.
  servingTip: Make it for afternoon coffee and cake after a cold walk.
  info: It was devised in 1957 for Asbach, the brandy house of Rüdesheim on the Rhine, where it comes in a special handleless cup. Brandy will not light when cold, so warm the cup thoroughly.
  illustrationSpec:
    colors: ['#613217', '#2D1409']
    texture: clear
    topping: whipped-cream
    dusting: chocolate
    effects: [steam]

- id: moretta-fanese
  name: Moretta Fanese
  sourceId: traditional
  tags: [Spiked, Regional, Espresso, Hot, After dinner]
  glass: Small glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: anise liqueur, amount: 10, unit: ml }
    - { name: rum, amount: 10, unit: ml }
    - { name: brandy, amount: 10, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: lemon peel, amount: 1, unit: piece, note: Small strip }
  steps:
    - Put the anise liqueur, rum, brandy, sugar and lemon peel in a small heatproof glass.
    - Heat with the steam wand for about 10 seconds, or stir in a bath of hot water, until the sugar has dissolved completely. Keep it away from flames.
    - Let the espresso slide in over a spoon, so that you see amber spirits, black coffee and crema in three bands.
  servingTip: Serve it after a fish stew or a platter of fried seafood.
  info: Fishermen in Fano, on Italy's Adriatic coast, drank this to warm up before going to sea. It is the dissolved sugar that keeps the spirits below the coffee, so with less of it the layers blur.
  illustrationSpec:
    colors: ['#3E1E0D', '#DFA23E']
    isLayered: true
    texture: clear
    topping: crema
    garnishes: [lemon-twist]
    effects: [steam]
